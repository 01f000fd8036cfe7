import { clsx } from 'clsx';
import { View } from 'react-native';

import { Dot } from '../display/area-name';
import { Touch } from '../controls/pressable';
import { Words } from '../display/text';
import { FieldNote, Labelled } from './text-field';

type Props = {
  areas: { id: string; name: string; colour?: string }[];
  value: string;
  error?: string;
  onChange: (areaId: string) => void;
};

export const AreaField = ({ areas, value, error, onChange }: Props) => (
  <Labelled label="Focus area">
    <View role="radiogroup" aria-label="Focus area" className="flex-row flex-wrap gap-2">
      {areas.map(({ id, name, colour }) => (
        <View key={id} className="max-w-full">
          <Touch
            role="radio"
            aria-checked={id === value}
            onPress={() => onChange(id)}
            className={clsx(
              'flex-row items-center gap-2 rounded-control px-3 py-2',
              id === value ? 'bg-ink' : 'bg-sunken',
            )}
          >
            {!!colour && <Dot colour={colour} />}
            <Words kind="control" tone={id === value ? 'page' : 'ink'} className="shrink">
              {name}
            </Words>
          </Touch>
        </View>
      ))}
    </View>
    <FieldNote error={error} />
  </Labelled>
);
