import { zodResolver } from '@hookform/resolvers/zod';
import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { formatError } from '../../../format/format-error';
import { Button } from '../../../kit/Button';
import { FormField } from '../../../kit/FormField';
import { Sheet } from '../../../kit/Sheet';
import { Text } from '../../../kit/Text';
import { parseByteSize } from './parse-byte-size';
import { createQuotaSchema, type QuotaBounds } from './quota-schema';
import { QuotaSlider } from './QuotaSlider';

interface QuotaSheetProps {
  title: string;
  message: string;
  quotaBytes: number | null;
  bounds: QuotaBounds;
  /** Null removes the limit. */
  onSave(quotaBytes: number | null): Promise<unknown>;
  onClose(): void;
}

/** Edits the quota of a node or of one member. */
export function QuotaSheet({
  title,
  message,
  quotaBytes,
  bounds,
  onSave,
  onClose,
}: QuotaSheetProps) {
  const { control, formState, handleSubmit, setError, setValue, watch } = useForm({
    resolver: zodResolver(z.object({ size: createQuotaSchema(bounds) })),
    defaultValues: { size: formatBytes(quotaBytes ?? bounds.capacityBytes) },
  });

  function saveQuota(nextQuotaBytes: number | null) {
    return onSave(nextQuotaBytes).then(onClose, (error: unknown) =>
      setError('size', { message: formatError(error) }),
    );
  }

  const submitForm = handleSubmit(({ size }) => saveQuota(size));

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Save"
            isLoading={formState.isSubmitting}
            onPress={() => void submitForm()}
          />
          {quotaBytes !== null && (
            <Button variant="plain" label="Remove limit" onPress={() => void saveQuota(null)} />
          )}
        </>
      }
    >
      <Text variant="detail" color="muted">
        {message}
      </Text>
      <FormField
        control={control}
        name="size"
        label="Size"
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="done"
        selectTextOnFocus
        onSubmitEditing={() => void submitForm()}
      />
      <QuotaSlider
        bounds={bounds}
        byteCount={parseByteSize(watch('size')) ?? bounds.usedBytes}
        onChange={(byteCount) => setValue('size', formatBytes(byteCount), { shouldValidate: true })}
      />
    </Sheet>
  );
}
