import { clsx } from 'clsx';
import { View } from 'react-native';

import { Pressable } from '../controls/pressable';
import { Dot } from '../display/area-name';
import { Text } from '../display/text';
import { FieldLabel, FieldNote } from './text-field';

type Props = {
  areas: { id: string; name: string; colour?: string }[];
  value: string;
  error?: string;
  onChange: (areaId: string) => void;
};

export const AreaField = ({ areas, value, error, onChange }: Props) => (
  <FieldLabel label="Focus area">
    <View role="radiogroup" aria-label="Focus area" className="flex-row flex-wrap gap-2">
      {areas.map(({ id, name, colour }) => (
        <Pressable
          key={id}
          role="radio"
          aria-checked={id === value}
          onPress={() => onChange(id)}
          className={clsx(
            'flex-row items-center gap-2 rounded-control px-3 py-2',
            id === value ? 'bg-ink' : 'bg-sunken',
          )}
        >
          {!!colour && <Dot colour={colour} />}
          <Text variant="control" tone={id === value ? 'page' : 'ink'} className="shrink">
            {name}
          </Text>
        </Pressable>
      ))}
    </View>
    <FieldNote error={error} />
  </FieldLabel>
);
