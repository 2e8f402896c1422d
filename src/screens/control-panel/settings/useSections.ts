import { useCallback, useEffect, useState } from 'react';

import type { SettingsForm } from './useSettingsForm';
import {
  FIELD_SECTIONS,
  type SectionName,
  type TypedFieldName,
} from './validation';

interface SectionState {
  section: SectionName;
  showSection: (section: SectionName) => void;
  /** Shows the section of the field, then focuses the field. */
  revealField: (name: TypedFieldName) => void;
}

export function useSections({ setFocus }: SettingsForm): SectionState {
  const [target, setTarget] = useState<{
    section: SectionName;
    fieldName?: TypedFieldName;
  }>({ section: 'display' });

  useEffect(() => {
    if (target.fieldName) {
      setFocus(target.fieldName);
    }
  }, [target, setFocus]);

  return {
    section: target.section,
    showSection: section => setTarget({ section }),
    revealField: useCallback(
      fieldName => setTarget({ section: FIELD_SECTIONS[fieldName], fieldName }),
      [],
    ),
  };
}
