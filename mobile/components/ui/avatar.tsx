import type { Person } from '@workplace/domain/person';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePhoto } from '@/hooks/use-photo';
import { Text } from './text';

function initialsOf(fullName: string): string {
  const firstLetters = fullName.split(/\s+/).map((word) => Array.from(word)[0] ?? '');
  return (
    firstLetters.length > 1 ? `${firstLetters[0]}${firstLetters.at(-1)}` : firstLetters.join('')
  ).toUpperCase();
}

export function Avatar({ person, size }: { person: Person; size: number }): ReactElement {
  const { t } = useTranslation();
  const uri = usePhoto(person.photoUrl);
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-full border-2 border-white bg-tint"
      style={{ width: size, height: size }}
    >
      {uri ? (
        <Image
          key={person.photoUrl}
          source={{ uri }}
          accessibilityLabel={t('person.photo', { name: person.fullName })}
          cachePolicy="none"
          style={{ width: size, height: size }}
        />
      ) : (
        <Text
          aria-hidden
          allowFontScaling={false}
          variant="title"
          color="text-navy"
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initialsOf(person.fullName)}
        </Text>
      )}
    </View>
  );
}
