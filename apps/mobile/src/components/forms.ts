import type { AnyFieldApi } from '@tanstack/react-form';

/** A field's first error, once the user has been at it. */
export function errorOf({ state: { meta } }: AnyFieldApi): string | undefined {
  return meta.isTouched ? (meta.errors[0] as { message: string } | undefined)?.message : undefined;
}
