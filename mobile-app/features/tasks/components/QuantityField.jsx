import { LIMITS } from '@kissmile/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, TextField } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { parseQuantity } from '../services/shoppingValues.js';

/** `value` is the typed text. The buttons count from 0 if it is not a valid quantity. */
export function QuantityField({ value, error, onChange }) {
  const { t } = useTranslation();
  const quantity = parseQuantity(value) ?? 0;
  return (
    <TextField
      selectTextOnFocus
      inputMode="numeric"
      label={t('shoppingForm.quantity')}
      value={value}
      error={error}
      onChangeText={onChange}
    >
      <Row gap={spacing.xs}>
        <IconButton
          icon={Minus}
          label={t('shoppingForm.decrease')}
          disabled={quantity <= 1}
          onPress={() => onChange(String(quantity - 1))}
        />
        <IconButton
          icon={Plus}
          label={t('shoppingForm.increase')}
          disabled={quantity >= LIMITS.maxQuantity}
          onPress={() => onChange(String(quantity + 1))}
        />
      </Row>
    </TextField>
  );
}
