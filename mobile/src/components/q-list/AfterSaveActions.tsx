import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../../hooks/use-theme';
import { saveText } from '../../i18n/q-list';
import { pushRoute } from '../../lib/navigation';
import { createSavedHref } from '../../lib/q-list/routes';
import type { SavedItem } from '../../services/q-list/open-q-list';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { AddMediaSheet, CAPTURE_ICONS } from './media/AddMediaSheet';

export function AfterSaveActions({ saved }: { saved: SavedItem }): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const size = useIsNarrow() ? 'small' : 'medium';

  function openSavedVehicle(): void {
    setIsAdding(false);
    pushRoute(createSavedHref(saved.item.id));
  }

  return (
    <View style={layout.columns}>
      <Button
        variant="secondary"
        size={size}
        icon="bookmark"
        label={saveText.view}
        onPress={openSavedVehicle}
        style={layout.fill}
      />
      <Button
        size={size}
        icon={CAPTURE_ICONS.photo}
        label={saveText.addPhotos}
        onPress={() => setIsAdding(true)}
        style={layout.fill}
      />
      {isAdding && (
        <AddMediaSheet
          saved={saved}
          kind="photo"
          onProceed={openSavedVehicle}
          onClose={() => setIsAdding(false)}
        />
      )}
    </View>
  );
}
