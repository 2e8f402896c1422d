import { StyleSheet } from 'react-native';

import { Button } from '../../components';

/** A text button whose label lines up with the text of the `Notice` around it. */
export function NoticeAction(props: { label: string; onPress: () => void }) {
  return <Button {...props} variant="text" style={styles.action} />;
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', marginLeft: -12, marginBottom: -8 },
});
