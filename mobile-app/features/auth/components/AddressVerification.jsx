import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/index.js';
import { radii, spacing } from '../../../constants/theme.js';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { AddressForm } from './AddressForm.jsx';
import { CodeForm } from './CodeForm.jsx';

/** Takes an address or number, sends it a code, and calls `verifyCode(address, code)`. */
export function AddressVerification({ title, intro, submitLabel, verifyCode, style }) {
  const { region } = useLocale();
  const [typed, setTyped] = useState({ channel: 'email', email: '', phone: '' });
  const [sentTo, setSentTo] = useState(null);

  return (
    <Card style={[styles.card, style]}>
      {sentTo ? (
        <CodeForm
          address={sentTo}
          submitLabel={submitLabel}
          verifyCode={verifyCode}
          onBack={() => setSentTo(null)}
        />
      ) : (
        <AddressForm
          title={title}
          intro={intro}
          typed={typed}
          address={{ [typed.channel]: typed[typed.channel].trim(), region }}
          onChange={(changes) => setTyped({ ...typed, ...changes })}
          onSent={setSentTo}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.xl },
});
