import { useEffect, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { api } from '../../lib/api';
import { useApiForm } from '../../lib/hooks/useApiForm';
import { goBack } from '../../lib/navigation';
import { useWorkspace } from '../../lib/workspaces';
import { FormMoney, FormScreen, FormSwitch, FormText, SuggestionChips } from '../form';
import { Button, ButtonRow, Card, ConfirmButton, IconButton, Section } from '../ui';

const NEW_OPTION = { name: '', priceDelta: 0 };
const NEW_ITEM = {
  name: '',
  description: '',
  price: null,
  alcohol: true,
  boothOnly: false,
  inStock: true,
  choices: [],
};

function returnToMenu() {
  goBack('/manage/menu');
}

function ChoiceFields({ form, path, onRemove }) {
  const { currency } = useWorkspace();
  const options = useFieldArray({ control: form.control, name: `${path}.options` });
  return (
    <Card>
      <FormText
        form={form}
        name={`${path}.name`}
        label="Choice"
        placeholder="Size, mixer…"
        hint="The first option is the default."
      />
      {options.fields.map((option, index) => (
        <View key={option.id} className="flex-row gap-2">
          <View className="flex-1">
            <FormText
              form={form}
              name={`${path}.options.${index}.name`}
              label={`Option ${index + 1}`}
            />
          </View>
          <View className="w-24">
            <FormMoney
              form={form}
              name={`${path}.options.${index}.priceDelta`}
              label={`Extra ${index + 1}`}
              currency={currency}
              unit={null}
            />
          </View>
          <View className="pt-[30px]">
            <IconButton
              label={`Remove option ${index + 1}`}
              icon="close"
              disabled={options.fields.length === 1}
              onPress={() => options.remove(index)}
            />
          </View>
        </View>
      ))}
      <ButtonRow>
        <Button variant="dangerOutlined" isCompact label="Remove choice" onPress={onRemove} />
        <Button
          variant="secondary"
          isCompact
          label="Add option"
          onPress={() => options.append(NEW_OPTION)}
        />
      </ButtonRow>
    </Card>
  );
}

/** Adds a menu item, or edits `item`. */
export function MenuItemForm({ item, categories }) {
  const { venueId, currency } = useWorkspace();
  const form = useApiForm({
    defaultValues: item ?? { ...NEW_ITEM, category: categories[0] ?? 'Drinks' },
    submitValues: (values) =>
      item ? api.menu.update(item.id, values) : api.menu.create(venueId, values),
    successMessage: 'Menu saved',
    onSuccess: returnToMenu,
  });
  const [isDeleted, setIsDeleted] = useState(false);
  // Leaves only after the render that lifts the form's guard.
  useEffect(() => {
    if (isDeleted) returnToMenu();
  }, [isDeleted]);
  const choices = useFieldArray({ control: form.control, name: 'choices' });

  return (
    <FormScreen
      form={form}
      title={item ? 'Edit item' : 'New item'}
      submitLabel="Save item"
      isDeleted={isDeleted}
    >
      <FormText form={form} name="name" label="Name" icon="wine-outline" autoCapitalize="words" />
      <FormMoney form={form} name="price" label="Price" currency={currency} hint="Tax included." />
      <FormText form={form} name="category" label="Category" autoCapitalize="words" />
      {categories.length > 0 && (
        <SuggestionChips form={form} name="category" suggestions={categories} />
      )}
      <FormText form={form} name="description" label="Description" isOptional />
      <View>
        <FormSwitch
          form={form}
          name="alcohol"
          label="Contains alcohol"
          hint="Hidden from guests below the drinking age"
        />
        <FormSwitch form={form} name="boothOnly" label="Booths only" hint="For bottle service" />
        <FormSwitch form={form} name="inStock" label="In stock" />
      </View>
      <Section title="Choices">
        {choices.fields.map((choice, index) => (
          <ChoiceFields
            key={choice.id}
            form={form}
            path={`choices.${index}`}
            onRemove={() => choices.remove(index)}
          />
        ))}
        <Button
          variant="secondary"
          isCompact
          icon="add"
          label="Add a size or mixer choice"
          onPress={() => choices.append({ name: '', options: [NEW_OPTION, NEW_OPTION] })}
        />
      </Section>
      {item && (
        <ConfirmButton
          label="Delete item"
          dialog={{
            title: `Delete ${item.name}?`,
            message: 'Past orders and receipts keep it.',
            confirmLabel: 'Delete',
            onConfirm: () => api.menu.delete(item.id),
            onSuccess: () => setIsDeleted(true),
          }}
        />
      )}
    </FormScreen>
  );
}
