import { Platform } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/TextField';
import { formatCodeEdit, groupActivationCode } from '@/helpers/code-input';

interface ActivationCodeFieldProps extends Omit<TextFieldProps, 'label'> {
  value: string;
  onChangeText: (code: string) => void;
}

export const ActivationCodeField = ({
  value,
  onChangeText,
  ...props
}: ActivationCodeFieldProps) => {
  const regroupCode = () => {
    const groupedCode = groupActivationCode(value);
    if (groupedCode !== value) onChangeText(groupedCode);
  };
  return (
    <TextField
      label="Activation code"
      variant="code"
      placeholder="XXXX-XXXX-XXXX"
      // Both keyboards offer letters and digits, without suggestions or smart punctuation.
      keyboardType={
        Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'
      }
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      enterKeyHint="next"
      submitBehavior="submit"
      value={value}
      onChangeText={(text) => onChangeText(formatCodeEdit(value, text))}
      onBlur={regroupCode}
      {...props}
    />
  );
};
