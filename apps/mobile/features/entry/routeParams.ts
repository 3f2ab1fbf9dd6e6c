// A link can hold any text, so an invalid parameter is treated as absent.
import { z } from 'zod';

export function parseDateParam(text: string | undefined): string | undefined {
  return z.iso.date().safeParse(text).data;
}

export function parseInstantParam(text: string | undefined): string | undefined {
  return z.iso.datetime({ offset: true }).safeParse(text).data;
}
