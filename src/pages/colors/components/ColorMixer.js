import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { Swatch } from '../../../components/Swatch';
import { Touchable } from '../../../components/Touchable';
import { useAdapters } from '../../../hooks/useAdapters';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { HSL_CHANNELS } from '../../../utils/colorSelection';
import { usePresets } from '../hooks/usePresets';
import { ColorSlider } from './ColorSlider';

/**
 * The presets and the three sliders.
 * @param {{ input: import('../hooks/useColorInput').ColorInput }} props
 */
export function ColorMixer({ input }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useAdapters();
  const presets = usePresets();
  const selectedHex = input.isEmpty ? null : input.hex;

  const selectPreset = (preset) => {
    haptics.notifySelection();
    input.selectPreset(preset);
  };

  return (
    <>
      <SectionHeader title={t('colors.editor.mixer')} helpTopic="colors.presets" />
      <Card dividerInset={0}>
        <View role="radiogroup" aria-label={t('colors.editor.presets')} style={styles.presets}>
          {presets.map((preset) => (
            <Touchable
              key={preset.id}
              role="radio"
              aria-label={preset.name}
              aria-checked={preset.hex === selectedHex}
              onPress={() => selectPreset(preset)}
              style={styles.preset}
            >
              <Swatch hex={preset.hex} size={36} selected={preset.hex === selectedHex} />
            </Touchable>
          ))}
        </View>
        <View>
          {HSL_CHANNELS.map((channel) => (
            <ColorSlider
              key={channel}
              channel={channel}
              hex={input.hex}
              hsl={input.hsl}
              onChange={(value) => input.changeChannel(channel, value)}
            />
          ))}
        </View>
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
  },
  // Seven columns, or fewer where the targets would get too narrow.
  preset: {
    width: '14.28%',
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
