import type { Inspection } from '@treadlight/domain/inspection';
import { router } from 'expo-router';

import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { TitledSection } from '../../ui/TitledSection';

interface NotesSectionProps {
  inspection: Inspection;
  isEditable: boolean;
}

export function NotesSection({ inspection: { id, notes }, isEditable }: NotesSectionProps) {
  if (notes === null && !isEditable) return null;
  return (
    <TitledSection title="Your notes">
      {notes !== null && (
        <Card>
          <AppText selectable>{notes}</AppText>
        </Card>
      )}
      {isEditable && (
        <Button
          label={notes === null ? 'Add notes' : 'Edit notes'}
          icon="edit-3"
          variant="outline"
          onPress={() => router.push(`/inspections/${id}/notes`)}
        />
      )}
    </TitledSection>
  );
}
