import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { MAX_NAME_LENGTH } from '@/helpers/link-form';

interface CameraNameFieldProps extends Omit<TextFieldProps, 'label'> {
  value: string;
  onChangeText: (name: string) => void;
  suggestions?: string[];
}

export const CameraNameField = ({
  suggestions = [],
  ...props
}: CameraNameFieldProps) => (
  <View className="gap-2.5">
    <TextField
      label="Name"
      annotation={`${[...props.value.trim().normalize('NFC')].length}/${MAX_NAME_LENGTH}`}
      placeholder="Where the camera stands"
      autoComplete="off"
      enterKeyHint="done"
      {...props}
    />
    {suggestions.length > 0 && (
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        {suggestions.map((name) => (
          <Chip
            key={name}
            label={name}
            onPress={() => props.onChangeText(name)}
          />
        ))}
      </ScrollView>
    )}
  </View>
);
