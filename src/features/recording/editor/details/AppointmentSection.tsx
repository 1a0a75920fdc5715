import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useState } from 'react';

import { formatAppointment } from '@/core/rules/draft/appointment';
import { entrySlot } from '@/core/rules/draft/slots';
import { Button, Card, FieldFrame, IconButton, Row, Section } from '@/design';
import { useServices } from '@/providers/services';

import { useDraft, useEditing } from '../editing';
import { SlotTextField } from '../Field';

export function AppointmentSection() {
  const { DatePicker, clock } = useServices();
  const { edit } = useEditing();
  const at = useDraft(({ appointmentAt }) => appointmentAt);
  const [picking, setPicking] = useState(false);
  const setTime = (time?: Date) => edit((draft) => ({ ...draft, appointmentAt: time?.toISOString() }));
  return (
    <Section title="Appointment">
      <Card>
        <SlotTextField slot={entrySlot('label')} label="Label" placeholder="A name to find it by in Drafts" />
        <FieldFrame label="Date and time">
          <Row gap="xs">
            <Button
              fill
              label={at ? formatAppointment(at, clock) : 'Set the appointment'}
              icon="calendar-outline"
              variant="outlined"
              onPress={() => setPicking(true)}
            />
            {!!at && (
              <IconButton
                label="Clear the appointment"
                icon="close"
                ink="secondary"
                onPress={() => setTime()}
              />
            )}
          </Row>
        </FieldFrame>
      </Card>
      {picking && (
        <DatePicker
          title="Appointment"
          mode="datetime"
          value={at ? new Date(at) : addHours(startOfHour(clock.now()), 1)}
          onCancel={() => setPicking(false)}
          onPick={(time) => {
            setPicking(false);
            void setTime(time);
          }}
        />
      )}
    </Section>
  );
}
