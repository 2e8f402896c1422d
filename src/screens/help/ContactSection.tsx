import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import {
  Row,
  RowGroup,
  Section,
  ShareButton,
  Sheet,
  SheetPresence,
  Text,
} from '../../components';
import { useMe } from '../../hooks/useMe';

export function ContactSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { agency, support_email: supportEmail } = useMe();
  const [isAddressShown, setIsAddressShown] = useState(false);

  function openMailComposer() {
    const subject = t('help.contact.subject', { agencyName: agency.name });
    // canOpenURL needs declared URL schemes; openURL rejects when there is no mail app.
    Linking.openURL(
      `mailto:${supportEmail}?subject=${encodeURIComponent(subject)}`,
    ).catch(() => setIsAddressShown(true));
  }

  return (
    <Section title={t('help.contact.title')}>
      <RowGroup>
        <Row
          icon="email-outline"
          title={t('help.contact.support')}
          subtitle={supportEmail}
          onPress={openMailComposer}
        />
        <Row
          icon="message-text-outline"
          title={t('help.feedback.title')}
          subtitle={t('help.feedback.subtitle')}
          onPress={() => navigation.navigate('Feedback')}
        />
      </RowGroup>
      <SheetPresence>
        {isAddressShown && (
          <Sheet
            title={t('help.contact.noMailAppTitle')}
            subtitle={t('help.contact.noMailAppMessage')}
            onClose={() => setIsAddressShown(false)}
          >
            <Text selectable centered variant="section" color="primary">
              {supportEmail}
            </Text>
            <ShareButton
              variant="tonal"
              label={t('help.contact.shareAddress')}
              text={supportEmail}
            />
          </Sheet>
        )}
      </SheetPresence>
    </Section>
  );
}
