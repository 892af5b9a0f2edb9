import { useState } from 'react';
import { formatGenre } from '../../lib/labels';
import { FormChips } from '../form';

const COMMON_GENRES = [
  'house',
  'techno',
  'hip-hop',
  'r&b',
  'latin',
  'afrobeats',
  'pop',
  'disco',
  'drum & bass',
  'indie',
  'rock',
  'jazz',
];

export function GenreField({ form }) {
  const [genres] = useState(() => [...new Set([...COMMON_GENRES, ...form.getValues('genres')])]);
  return (
    <FormChips
      form={form}
      name="genres"
      label="Music"
      options={genres.map((value) => ({ value, label: formatGenre(value) }))}
    />
  );
}
