import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldCard, Section } from '../../../components';
import { ImageField } from '../images/ImageField';
import { BrandColorField } from './BrandColorField';
import { type FormProps, SettingsTextField, ToggleRow } from './fields';

const IMAGES = [
  { kind: 'logo', name: 'logo_url', toggle: 'show_logo' },
  {
    kind: 'headerBanner',
    name: 'header_banner_url',
    toggle: 'show_header_banner',
  },
  {
    kind: 'footerBanner',
    name: 'footer_banner_url',
    toggle: 'show_footer_banner',
  },
] as const;

function AgencyFields({ form }: FormProps) {
  return (
    <FieldCard>
      <SettingsTextField
        form={form}
        name="texts.agency_name"
        nextName="texts.address1"
        autoCapitalize="words"
      />
      <SettingsTextField
        form={form}
        name="texts.address1"
        nextName="texts.address2"
        autoCapitalize="words"
      />
      <SettingsTextField
        form={form}
        name="texts.address2"
        nextName="texts.city"
        autoCapitalize="words"
      />
      <SettingsTextField
        form={form}
        name="texts.city"
        nextName="texts.phone"
        autoCapitalize="words"
      />
      <SettingsTextField
        form={form}
        name="texts.phone"
        nextName="texts.email"
        inputMode="tel"
      />
      <SettingsTextField
        form={form}
        name="texts.email"
        nextName="texts.website"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SettingsTextField
        form={form}
        name="texts.website"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FieldCard>
  );
}

function MessageFields({ form }: FormProps) {
  return (
    <FieldCard>
      <SettingsTextField
        multiline
        compact
        form={form}
        name="texts.header_text"
        nextName="texts.footer_text"
      />
      <SettingsTextField
        multiline
        compact
        form={form}
        name="texts.footer_text"
        nextName="texts.support_note"
      />
      <SettingsTextField
        multiline
        compact
        form={form}
        name="texts.support_note"
        nextName="texts.terms_text"
      />
      <SettingsTextField multiline form={form} name="texts.terms_text" />
    </FieldCard>
  );
}

export const BrandingSection = memo(({ form }: FormProps) => {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('controlPanel.groups.images')}>
        {IMAGES.map(({ kind, name, toggle }) => (
          <FieldCard
            key={name}
            header={<ToggleRow form={form} name={toggle} />}
          >
            <ImageField control={form.control} name={name} kind={kind} />
          </FieldCard>
        ))}
      </Section>
      <BrandColorField form={form} />
      <Section title={t('controlPanel.groups.agency')}>
        <AgencyFields form={form} />
      </Section>
      <Section title={t('controlPanel.groups.messages')}>
        <MessageFields form={form} />
      </Section>
    </>
  );
});
