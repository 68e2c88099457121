import Unplug from 'lucide-react-native/icons/unplug';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ArpeggioGraph } from '@/components/graphs/ArpeggioGraph';
import { EffectGraph } from '@/components/graphs/EffectGraph';
import { EnvelopeGraph } from '@/components/graphs/EnvelopeGraph';
import { FilterGraph } from '@/components/graphs/FilterGraph';
import { GlideGraph } from '@/components/graphs/GlideGraph';
import { LfoGraph } from '@/components/graphs/LfoGraph';
import { OscillatorGraph } from '@/components/graphs/OscillatorGraph';
import { SourceMixGraph } from '@/components/graphs/SourceMixGraph';
import { UnisonGraph } from '@/components/graphs/UnisonGraph';
import { Dial } from '@/components/knob/Dial';
import { PitchWheel } from '@/components/pitch/PitchWheel';
import { colors, radius } from '@/components/theme';
import type { CardPicture } from '@/domain/anatomy/card';
import { getEnvelopeValues } from '@/domain/graphs/envelope';
import { getFilterValues } from '@/domain/graphs/filter';
import { getUnisonValues } from '@/domain/graphs/unison';
import type { ParameterValues } from '@/domain/patch/patch';
import type { Tuning } from '@/domain/tuning/tuning';

const SIZE = { width: 72, height: 64 };
const ROUND_PICTURE_SIZE = 56;
const ICON_SIZE = 28;

interface CardThumbnailProps {
  picture: CardPicture;
  params: ParameterValues;
  tuning: Tuning;
}

function Drawing({ picture, params, tuning }: CardThumbnailProps): ReactElement {
  switch (picture.kind) {
    case 'oscillator':
      return (
        <OscillatorGraph
          {...SIZE}
          waveform={params[`${picture.oscillator}Waveform`]}
          position={params[`${picture.oscillator}Position`]}
        />
      );
    case 'sourceMix':
      return <SourceMixGraph {...SIZE} values={params} />;
    case 'unison':
      return <UnisonGraph {...SIZE} values={getUnisonValues(params)} />;
    case 'filter':
      return <FilterGraph {...SIZE} values={getFilterValues(params)} envOctaves={params.filterEnvOctaves} />;
    case 'envelope':
      return <EnvelopeGraph {...SIZE} values={getEnvelopeValues(params, picture.envelope)} />;
    case 'lfo':
      return (
        <LfoGraph
          {...SIZE}
          values={{ waveform: params[`${picture.lfo}Waveform`], depth: params[`${picture.lfo}Depth`] }}
        />
      );
    case 'effect': {
      const { effect } = picture;
      const isEnabled = effect === 'limiter' || params[`${effect}Enabled`] === 1;
      return (
        <EffectGraph
          {...SIZE}
          effect={effect}
          params={params}
          color={isEnabled ? 'accent' : 'textDisabled'}
        />
      );
    }
    case 'arpeggio':
      return <ArpeggioGraph {...SIZE} values={params} />;
    case 'glide':
      return <GlideGraph {...SIZE} glideSeconds={params.glideSeconds} />;
    case 'tuning':
      return <PitchWheel tuning={tuning} size={ROUND_PICTURE_SIZE} />;
    case 'sweep':
      return (
        <Dial
          size={ROUND_PICTURE_SIZE}
          color={picture.sourceKind ?? 'accent'}
          fillOrigin={picture.start}
          normalizedValue={picture.end}
          modulationRanges={[]}
          isActive={false}
        />
      );
    case 'silence':
      return <Icon glyph={VolumeX} size={ICON_SIZE} color="danger" />;
    case 'noEffect':
      return <Icon glyph={Unplug} size={ICON_SIZE} color="accent" />;
  }
}

export const CardThumbnail = memo(function CardThumbnail(props: CardThumbnailProps): ReactElement {
  return (
    <View style={styles.frame} aria-hidden>
      <Drawing {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    ...SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.inset,
    backgroundColor: colors.background,
  },
});
