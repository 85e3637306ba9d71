import * as z from 'zod';
import { noContent, type EndpointTable } from '../endpoint';
import { accessListSchema } from '../models/access-list';
import { contentHashSchema } from '../models/fields';
import { fileResultSchema } from '../models/file-entry';
import { fileOperationSchema } from '../models/file-operation';
import { nodeSessionMethods } from './session-methods';

/** Methods that the hub calls on a node. None of them returns content or erases anything. */
export const nodeMethods = {
  /** Null unpairs the node. It answers once the list is saved and removed callers are cut off. */
  applyAccessList: {
    input: z.object({ accessList: accessListSchema.nullable() }),
    output: noContent,
  },
  /** Answers after the resulting changes are published, so the hub's next listing shows them. */
  runFileOperation: {
    input: z.object({
      operationId: z.uuid(),
      userId: z.uuid(),
      deviceName: z.string(),
      operation: fileOperationSchema,
    }),
    output: fileResultSchema,
  },
  getFileHash: {
    input: z.object({ userId: z.uuid(), fileId: z.uuid() }),
    output: z.object({ contentHash: contentHashSchema }),
  },
  ...nodeSessionMethods,
} satisfies EndpointTable;

export type NodeMethods = typeof nodeMethods;
