import { z } from 'zod';

export const instantSchema = z.iso.datetime();
export const dateSchema = z.iso.date();
export const centsSchema = z.int().meta({ format: 'int64' });
