import { createContext, useContext, useState, type ReactNode } from 'react';

import {
  createForm,
  validateForm,
  type FieldErrors,
  type FormValidation,
  type ScreenerForm,
} from '../../domain/screenerForm';

interface ScreenerFormState {
  form: ScreenerForm;
  validation: FormValidation;
  /** True after a refused Run or Save, until the next accepted one. */
  isRefused: boolean;
  /** Empty unless `isRefused`, so that no error appears while the user first types. */
  visibleErrors: FieldErrors;
  /** The id of the preset or scan that last filled the form. */
  loadedId: string | null;
  setIsRefused: (isRefused: boolean) => void;
  setLoadedId: (id: string | null) => void;
  updateForm: (changes: Partial<ScreenerForm>) => void;
}

const ScreenerFormContext = createContext<ScreenerFormState | null>(null);

/** Shares the form between the screens of the Screener tab. */
export function ScreenerFormProvider({ children }: { children: ReactNode }): ReactNode {
  const [form, setForm] = useState(() => createForm());
  const [isRefused, setIsRefused] = useState(false);
  const [loadedId, setLoadedId] = useState<string | null>(null);
  const validation = validateForm(form);

  const state: ScreenerFormState = {
    form,
    validation,
    isRefused,
    visibleErrors: isRefused && validation.status === 'invalid' ? validation.errors : {},
    loadedId,
    setIsRefused,
    setLoadedId,
    updateForm: (changes) => setForm((currentForm) => ({ ...currentForm, ...changes })),
  };
  return <ScreenerFormContext value={state}>{children}</ScreenerFormContext>;
}

export function useScreenerForm(): ScreenerFormState {
  const state = useContext(ScreenerFormContext);
  if (!state) {
    throw new Error('useScreenerForm must be called inside ScreenerFormProvider');
  }
  return state;
}
