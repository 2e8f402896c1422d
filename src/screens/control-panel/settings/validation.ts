import { type FieldErrors, get, type Resolver, set } from 'react-hook-form';

import { i18n } from '../../../i18n';
import type { Texts } from '../../../services/api/types';
import {
  MAX_TEXT_LENGTH,
  validateOptionalEmail,
} from '../../../utils/fieldRules';
import { validateMarkup } from '../../../utils/markupRules';
import type { FormValues } from './formValues';

export type SectionName = 'display' | 'branding' | 'fees' | 'subAgencies';
export type TextFieldName = `texts.${keyof Texts}` | 'tour_code';
export type TypedFieldName = TextFieldName | 'markup_value';

const MAX_TERMS_LENGTH = 1000;
const WEBSITE_PATTERN =
  /^(https?:\/\/)?([^\s/:@.?#]+\.)+[^\s/:@.?#]{2,}(:\d+)?([/?#]\S*)?$/i;

/** The section of each field that can be invalid, in the order of the screen. */
export const FIELD_SECTIONS: Record<TypedFieldName, SectionName> = {
  'texts.agency_name': 'branding',
  'texts.address1': 'branding',
  'texts.address2': 'branding',
  'texts.city': 'branding',
  'texts.phone': 'branding',
  'texts.email': 'branding',
  'texts.website': 'branding',
  'texts.header_text': 'branding',
  'texts.footer_text': 'branding',
  'texts.support_note': 'branding',
  'texts.terms_text': 'branding',
  markup_value: 'fees',
  'texts.markup_prefix': 'fees',
  'texts.markup_suffix': 'fees',
  tour_code: 'fees',
  'texts.gst_label': 'fees',
};

const FIELD_NAMES = Object.keys(FIELD_SECTIONS) as TypedFieldName[];

export function getMaxLength(name: TypedFieldName): number {
  return name === 'texts.terms_text' ? MAX_TERMS_LENGTH : MAX_TEXT_LENGTH;
}

function validateWebsite(text: string): true | string {
  const website = text.trim();
  return (
    website === '' ||
    WEBSITE_PATTERN.test(website) ||
    i18n.t('controlPanel.websiteInvalid')
  );
}

function validateField(
  name: TypedFieldName,
  values: FormValues,
  currency: string,
): true | string {
  const text: string = get(values, name);
  const maxLength = getMaxLength(name);
  if (text.length > maxLength) {
    return i18n.t('common.tooLong', { maxLength });
  }
  switch (name) {
    case 'texts.email':
      return validateOptionalEmail(text);
    case 'texts.website':
      return validateWebsite(text);
    case 'markup_value':
      return validateMarkup(text, { type: values.markup_type, currency });
    default:
      return true;
  }
}

/** Unlike the rules of a field, a resolver also covers the sections that are not mounted. */
export function createResolver(currency: string): Resolver<FormValues> {
  return values => {
    const errors: FieldErrors<FormValues> = {};
    for (const name of FIELD_NAMES) {
      const result = validateField(name, values, currency);
      if (result !== true) {
        set(errors, name, { type: 'validate', message: result });
      }
    }
    return findInvalidField(errors)
      ? { values: {}, errors }
      : { values, errors: {} };
  };
}

export function findInvalidField(
  errors: FieldErrors<FormValues>,
): TypedFieldName | undefined {
  return FIELD_NAMES.find(name => get(errors, name));
}
