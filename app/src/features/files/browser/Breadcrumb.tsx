import { joinPath, ROOT_PATH, splitPath } from '@tuckloft/core/rules/paths';
import { Fragment, useRef } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { Icon } from '../../../kit/Icon';
import { Text } from '../../../kit/Text';
import { Touchable } from '../../../kit/Touchable';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/use-colors';
import { HorizontalStrip } from './HorizontalStrip';

interface BreadcrumbProps {
  rootTitle: string;
  path: string;
  onNavigate(path: string): void;
  getViewId?(path: string): string;
  dropTargetPath?: string | null;
}

export function Breadcrumb({
  rootTitle,
  path,
  onNavigate,
  getViewId,
  dropTargetPath,
}: BreadcrumbProps) {
  const colors = useColors();
  const scrollView = useRef<ScrollView>(null);
  const segments = splitPath(path);
  const ancestors = [rootTitle, ...segments].slice(0, -1).map((name, depth) => ({
    name,
    path: joinPath(ROOT_PATH, segments.slice(0, depth).join('/')),
  }));

  return (
    <HorizontalStrip
      ref={scrollView}
      role="navigation"
      aria-label="Folder path"
      onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.content}
    >
      {ancestors.map((ancestor) => (
        <Fragment key={ancestor.path}>
          <Touchable
            id={getViewId?.(ancestor.path)}
            onPress={() => onNavigate(ancestor.path)}
            style={[
              styles.ancestor,
              ancestor.path === dropTargetPath && { backgroundColor: colors.selected },
            ]}
          >
            <Text variant="detail" color="muted" numberOfLines={1} style={styles.name}>
              {ancestor.name}
            </Text>
          </Touchable>
          <Icon name="chevronRight" size={16} color="muted" />
        </Fragment>
      ))}
      <Text variant="detailStrong" numberOfLines={1} style={styles.name}>
        {segments.at(-1) ?? rootTitle}
      </Text>
    </HorizontalStrip>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: spacing.sm },
  ancestor: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    borderRadius: radii.input,
  },
  name: { maxWidth: 240, paddingHorizontal: spacing.sm },
});
