import fc from 'fast-check';
import { FAULT_MODES, type FaultMode } from '../vault/fault-sweep';

const STEP_COUNT = 30;

/** Selects one of the two phones or one of the two nodes. */
export type PairIndex = 0 | 1;

/** `entryIndex` counts round the entries that exist when the step runs. */
export interface FileStep {
  type: 'upload' | 'edit' | 'move' | 'copy' | 'delete' | 'restore' | 'send';
  phoneIndex: PairIndex;
  nodeIndex: PairIndex;
  entryIndex: number;
  parentPath: string;
  name: string;
  isSharedSpace: boolean;
}

export interface PhotoStep {
  type: 'takePhoto' | 'editPhoto' | 'backUp' | 'freeUp' | 'changeTarget' | 'flipByte' | 'loseFile';
  phoneIndex: PairIndex;
  nodeIndex: PairIndex;
  /** Equal numbers give equal content. */
  photoNumber: number;
}

export type FaultStep =
  | { type: 'restartHub' | 'restoreNetwork' | 'startMirror' }
  | { type: 'disconnectPhone' | 'killPhone'; phoneIndex: PairIndex }
  | { type: 'disconnectNode' | 'disconnectNodeFromHub' | 'restartNode'; nodeIndex: PairIndex }
  | { type: 'crashNode'; nodeIndex: PairIndex; writeCount: number; mode: FaultMode };

export type SimulationStep = (
  | ({ group: 'file' } & FileStep)
  | ({ group: 'photo' } & PhotoStep)
  | ({ group: 'fault' } & FaultStep)
) & {
  /** False lets the next step start while this one runs. */
  isAwaited: boolean;
};

const pairIndex = fc.constantFrom<PairIndex>(0, 1);
/** Most steps go to one node, so that they meet. */
const nodeIndex = fc.constantFrom<PairIndex>(0, 0, 0, 1);

function chooseByWeight<Value extends string>(weights: Record<Value, number>): fc.Arbitrary<Value> {
  const values = Object.keys(weights) as Value[];
  return fc.constantFrom(...values.flatMap((value) => Array<Value>(weights[value]).fill(value)));
}

const fileStep: fc.Arbitrary<SimulationStep> = fc.record({
  group: fc.constant('file'),
  type: chooseByWeight({ upload: 5, edit: 4, move: 3, copy: 1, delete: 2, restore: 1, send: 2 }),
  phoneIndex: pairIndex,
  nodeIndex,
  entryIndex: fc.nat(11),
  parentPath: fc.constantFrom('/', '/Docs', '/docs/Old', '/Photos'),
  name: fc.constantFrom('a.txt', 'A.txt', 'caf\u00e9.txt', 'cafe\u0301.txt'),
  isSharedSpace: fc.constantFrom(false, false, true),
  isAwaited: fc.boolean(),
});

const photoStep: fc.Arbitrary<SimulationStep> = fc.record({
  group: fc.constant('photo'),
  type: chooseByWeight({
    takePhoto: 5,
    editPhoto: 2,
    backUp: 6,
    freeUp: 3,
    changeTarget: 1,
    flipByte: 2,
    loseFile: 1,
  }),
  phoneIndex: pairIndex,
  nodeIndex,
  photoNumber: fc.nat(9),
  isAwaited: fc.boolean(),
});

const faultStep: fc.Arbitrary<SimulationStep> = fc.record({
  group: fc.constant('fault'),
  type: chooseByWeight({
    crashNode: 8,
    restoreNetwork: 8,
    startMirror: 4,
    disconnectPhone: 3,
    killPhone: 3,
    disconnectNode: 2,
    disconnectNodeFromHub: 2,
    restartNode: 1,
    restartHub: 1,
  }),
  phoneIndex: pairIndex,
  nodeIndex,
  writeCount: fc.nat(24),
  mode: fc.constantFrom<FaultMode>(
    ...Object.values(FAULT_MODES).filter(({ effect }) => effect === 'crash'),
  ),
  isAwaited: fc.constant(false),
});

export const simulationStepsArbitrary = fc.array(
  fc.oneof(
    { arbitrary: fileStep, weight: 5 },
    { arbitrary: photoStep, weight: 4 },
    { arbitrary: faultStep, weight: 3 },
  ),
  { minLength: STEP_COUNT, maxLength: STEP_COUNT },
);
