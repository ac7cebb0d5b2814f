import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { parseIsbn } from '../../domain/isbn';

interface IsbnEntryProps {
  /** Empties the field after each ISBN, and keeps the keyboard open for the next. */
  isContinuous: boolean;
  isBusy: boolean;
  /** Receives an ISBN-13. */
  onIsbn: (isbn: string) => void;
}

export function IsbnEntry({ isContinuous, isBusy, onIsbn }: IsbnEntryProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function handleChange(nextText: string): void {
    setText(nextText);
    setIsInvalid(false);
  }

  function submitText(): void {
    const isbn = parseIsbn(text);
    setIsInvalid(isbn === null);
    if (isbn === null) return;
    if (isContinuous) setText('');
    onIsbn(isbn);
  }

  return (
    <TextField
      label={t('catalog.scan.isbnLabel')}
      placeholder={t('catalog.scan.isbnPlaceholder')}
      error={isInvalid ? t('books.form.isbnInvalid') : undefined}
      // An ISBN-10 can end in X, which a number pad lacks.
      keyboardType="numbers-and-punctuation"
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="search"
      submitBehavior={isContinuous ? 'submit' : 'blurAndSubmit'}
      value={text}
      onChangeText={handleChange}
      onSubmitEditing={submitText}
      trailing={
        <IconButton
          variant="tonal"
          icon={ArrowRight}
          label={t('catalog.scan.lookUp')}
          isDisabled={isBusy}
          onPress={submitText}
        />
      }
    />
  );
}
