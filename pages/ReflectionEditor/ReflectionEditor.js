import {useState} from 'react';
import {ScrollView} from 'react-native';
import uuid from 'react-native-uuid';

import ReflectionForm from './ReflectionForm';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import {usePresentation} from '../../components/presentation';
import RecordsStatus from '../../components/RecordsStatus';
import {useNotes} from '../../data/store/storeHooks';

/** Edits the note `noteId` of a question, or a new note when there is no `noteId`. */
export default function ReflectionEditor({route}) {
  const {sectionId, questionId, noteId} = route.params;
  const {getText} = usePresentation();
  const {reflections, drafts, status, retry} = useNotes({sectionId});
  const [identity] = useState(() => ({
    id: noteId ?? uuid.v4(),
    sectionId,
    questionId,
  }));
  const hasNoteId = ({id}) => id === identity.id;

  if (status !== 'ready') {
    return (
      <Page header={<PageHeader title={getText('reflection.title')} />}>
        <ScrollView>
          <RecordsStatus status={status} onRetry={retry} />
        </ScrollView>
      </Page>
    );
  }
  return (
    <ReflectionForm
      identity={identity}
      reflection={reflections.find(hasNoteId)}
      draft={drafts.find(hasNoteId)}
    />
  );
}
