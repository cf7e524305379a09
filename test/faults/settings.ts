import { z } from 'zod';

const environmentSchema = z.object({
  FAULT_FIRST_SEED: z.coerce.number().int().min(0).default(1),
  FAULT_SEEDS: z.coerce.number().int().min(1).max(1_000).default(3),
  // The whole company is read after every group, so a longer run takes more seeds rather than longer histories.
  FAULT_OPERATIONS: z.coerce.number().int().min(1).max(250).default(100),
  FAULT_INPUTS: z.coerce.number().int().min(1).max(5_000).default(10),
});

const { FAULT_FIRST_SEED, FAULT_SEEDS, FAULT_OPERATIONS, FAULT_INPUTS } = environmentSchema.parse(process.env);

export const FIRST_SEED = FAULT_FIRST_SEED;
export const SEEDS = Array.from({ length: FAULT_SEEDS }, (_, index) => FIRST_SEED + index);
export const OPERATIONS_PER_SEED = FAULT_OPERATIONS;
export const RANDOM_INPUT_COUNT = FAULT_INPUTS;
