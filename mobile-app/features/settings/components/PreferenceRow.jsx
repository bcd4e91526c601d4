import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow, Sheet } from '../../../components/index.js';
import { useKissmile, usePreference } from '../../../context/KissmileContext.jsx';
import { useTheme } from '../../../context/ThemeContext.jsx';

/** Shows the preference `name`, and changes it in a sheet. `optionLabels` maps values to labels. */
export function PreferenceRow({ name, icon, label, optionLabels }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { preferences, device } = useKissmile();
  const value = usePreference(name);
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option) {
    setIsOpen(false);
    preferences
      .saveChanges({ [name]: option })
      .catch(() => device.snackbar.show(t('sync.notStored')));
  }

  return (
    <>
      <MenuRow
        icon={icon}
        label={label}
        hint={optionLabels[value]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <MenuGroup role="radiogroup" aria-label={label}>
            {Object.entries(optionLabels).map(([option, optionLabel]) => (
              <MenuRow
                key={option}
                role="radio"
                aria-checked={option === value}
                label={optionLabel}
                accessory={option === value && <Check size={20} color={tones.accent.ink} />}
                onPress={() => selectOption(option)}
              />
            ))}
          </MenuGroup>
        </Sheet>
      )}
    </>
  );
}
