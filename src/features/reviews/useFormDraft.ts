import { useEffect, useState } from 'react';
import { useFormState, useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useDraftStorage } from './draftStorage';

export interface FormDraft {
  isLoaded: boolean;
  /** The form opened with a stored draft, and still differs from the saved item. */
  isRestored: boolean;
  hasStorageError: boolean;
  /** Never rejects; see `hasStorageError`. */
  removeDraft: () => Promise<void>;
  /** Returns the form to its default values, which removes the draft. */
  discardDraft: () => void;
}

/** Stores each change to `form` under `draftKey`, and restores it when the form next opens. */
export function useFormDraft<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  draftKey: string,
  draftSchema: z.ZodType<Input>,
): FormDraft {
  const { control, reset } = form;
  const storage = useDraftStorage();
  const [isLoaded, setIsLoaded] = useState(false);
  const [wasRestored, setWasRestored] = useState(false);
  const [hasStorageError, setHasStorageError] = useState(false);
  const { isDirty } = useFormState({ control });
  const values = useWatch({ control });
  const draftText = isDirty ? JSON.stringify(values) : null;

  useEffect(() => {
    async function restoreDraft(): Promise<void> {
      const storedText = await storage.getItem(draftKey);
      if (storedText === null) return;
      reset(draftSchema.parse(JSON.parse(storedText)), { keepDefaultValues: true });
      setWasRestored(true);
    }
    void restoreDraft()
      .catch((error: unknown) => console.warn(`draft ${draftKey} is unreadable`, error))
      .finally(() => setIsLoaded(true));
  }, [storage, draftKey, draftSchema, reset]);

  useEffect(() => {
    if (!isLoaded) return;
    const storing =
      draftText === null ? storage.removeItems([draftKey]) : storage.setItem(draftKey, draftText);
    storing.then(
      () => setHasStorageError(false),
      () => setHasStorageError(true),
    );
  }, [storage, draftKey, draftText, isLoaded]);

  return {
    isLoaded,
    isRestored: wasRestored && isDirty,
    hasStorageError,
    removeDraft: () => storage.removeItems([draftKey]).catch(() => setHasStorageError(true)),
    discardDraft() {
      setWasRestored(false);
      reset();
    },
  };
}
