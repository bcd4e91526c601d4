import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton.jsx';
import { Row } from './Row.jsx';
import { Text } from './Text.jsx';

/** `title` between two arrows that call `onStep` with -1 or 1. `unit` is 'month' or 'year'. */
export function Pager({ title, unit, isFirst, isLast, onStep, style }) {
  const { t } = useTranslation();
  return (
    <Row style={style}>
      <IconButton
        icon={ChevronLeft}
        label={t(`pager.${unit}.previous`)}
        disabled={isFirst}
        onPress={() => onStep(-1)}
      />
      <Text variant="heading" role="heading" aria-live="polite" maxFontScale={1.3} centred fills>
        {title}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t(`pager.${unit}.next`)}
        disabled={isLast}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
