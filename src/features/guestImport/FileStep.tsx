import { MAX_FILE_MEGABYTES, MAX_IMPORT_ROWS } from '@floorcall/domain/guestImport/limits';
import { formatNumber } from '@floorcall/domain/text/format';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Headers';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useVenue } from '../../stores/sessionStore';

import type { GuestFile } from './useGuestFile';

export function FileStep({ file }: { file: GuestFile }): ReactNode {
  const isDisabled = !useIsWritable();
  return (
    <Screen
      header={<BackHeader title="Import guests" subtitle={useVenue().name} />}
      footer={
        <>
          <Notice message={file.errorMessage} />
          <Button
            label="Choose a file"
            icon="document-text-outline"
            isLoading={file.isLoading}
            isDisabled={isDisabled}
            onPress={file.chooseFile}
          />
        </>
      }
    >
      <ScreenScrollView>
        <EmptyState
          picture="cloud-upload-outline"
          title="Bring your member list"
          message={`Save it from your spreadsheet as a CSV file, up to ${formatNumber(MAX_IMPORT_ROWS)} rows and ${MAX_FILE_MEGABYTES} MB.`}
        />
        <ListGroup>
          <ListRow
            title="Only a name is needed"
            subtitle="Member number, phone, birth date and notes are optional"
            leading={<IconTile icon="person-outline" />}
          />
          <ListRow
            title="You check it first"
            subtitle="Nothing is added until you confirm the preview"
            leading={<IconTile icon="eye-outline" />}
          />
          <ListRow
            title="Safe to repeat"
            subtitle="Guests who are already registered are skipped"
            leading={<IconTile icon="repeat" />}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
