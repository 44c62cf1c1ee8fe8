import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { radii } from '../tokens';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  detail: string;
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

/** A setting whose whole row is the switch's touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={[styles.thumb, isOn && styles.activeThumb]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(colours => ({
  track: { width: 48, padding: 3, borderRadius: radii.round, backgroundColor: colours.border },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colours.text },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    backgroundColor: colours.secondaryText,
  },
  activeThumb: { backgroundColor: colours.inverseText },
}));
