import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Inline } from './Layout';

interface ButtonRowProps {
  secondary: ButtonProps | null;
  primary: ButtonProps;
}

/** A screen's main action at the right, under the thumb, and an optional second action. */
export function ButtonRow({ secondary, primary }: ButtonRowProps) {
  return (
    <Inline style={styles.row}>
      {secondary && <Button variant="secondary" {...secondary} style={styles.secondary} />}
      <Button {...primary} style={styles.primary} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  secondary: { flexGrow: 1, flexShrink: 1 },
  primary: { flexGrow: 3, flexShrink: 1 },
});
