import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { FaceMapPhase } from '@/constants/enums';
import type { DenialReason } from '@/lib/access/access';
import type { LocalDate, LocalTime } from '@/utils/localDate';

/** The screens of all section stacks. Each stack registers `Home` and the ones that it opens. */
export type SectionStackParams = {
  Home: undefined;
  VisitCard: { visitId: string };
  ClientDetail: { clientId: string };
  OverdueVisits: undefined;
  ArchivedProcedures: undefined;
  About: undefined;
};

export type DetailRoute =
  | { name: 'VisitCard'; params: SectionStackParams['VisitCard'] }
  | { name: 'ClientDetail'; params: SectionStackParams['ClientDetail'] }
  | { name: 'OverdueVisits'; params?: undefined };

export type SectionName = 'Schedule' | 'Clients' | 'Procedures' | 'Income' | 'Settings';
type SectionParams = NavigatorScreenParams<SectionStackParams>;
type ScheduleParams = (SectionParams | { screen?: never }) & {
  /** A visit to show in the list, on its day. */
  revealedVisit?: { id: string; date: LocalDate };
};
export type SectionTabParams = {
  [Name in SectionName]: (Name extends 'Schedule' ? ScheduleParams : SectionParams) | undefined;
};

/** The sections and, above them, every modal. */
export type RootStackParams = {
  Sections: NavigatorScreenParams<SectionTabParams> | undefined;
  ClientEdit: {
    /** Absent for a new client. */
    clientId?: string;
    /** What was searched for; it prefills the name, phone or e-mail of a new client. */
    searchText?: string;
    /** Returns to Visit edit with the new client picked, in place of opening Client detail. */
    isForVisit?: boolean;
  };
  ClientPicker: undefined;
  ClientImport: undefined;
  VisitEdit: {
    /** Absent for a new visit. */
    visitId?: string;
    /** Prefills the client of a new visit and locks the field. */
    clientId?: string;
    procedureId?: string;
    date?: LocalDate;
    time?: LocalTime;
    /** Merged into the parameters by the pickers. */
    pickedClientId?: string;
    pickedProcedureId?: string;
  };
  ProcedureEdit: { procedureId?: string; initialName?: string };
  ProcedurePicker: undefined;
  FaceMapEditor: { visitId: string; phase: FaceMapPhase };
  /** With `visitId`, the viewer pages through that visit's photos only. */
  PhotoViewer: { clientId: string; photoId: string; visitId?: string };
  PhotoCompare: { clientId: string; firstPhotoId?: string; secondPhotoId?: string };
  Paywall: { reason: DenialReason | 'userRequest' };
  Backup: undefined;
  Restore: undefined;
};

export type ModalScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
export type SectionScreenProps<Name extends keyof SectionStackParams> = NativeStackScreenProps<
  SectionStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParams {}
  }
}
