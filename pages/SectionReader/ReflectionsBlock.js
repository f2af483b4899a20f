import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useDeferredValue, useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {StudyBlock} from './studyBlocks';
import LinkButton from '../../components/buttons/LinkButton';
import Touchable from '../../components/buttons/Touchable';
import Card from '../../components/Card';
import NoteDate from '../../components/NoteDate';
import {usePresentation} from '../../components/presentation';
import RecordsStatus from '../../components/RecordsStatus';
import ContentText from '../../components/text/ContentText';
import UserText from '../../components/text/UserText';
import {getSectionText} from '../../data/content/sectionAccessors';
import {useNotes} from '../../data/store/storeHooks';
import {combineNotes} from '../../logic/reflections/combineNotes';
import {getPreviewText} from '../../logic/reflections/reflectionText';
import {RADII} from '../../styles/layout';

function QuestionCard({sectionText, question, notes}) {
  const navigation = useNavigation();
  const {colors, getText} = usePresentation();
  const {sectionId} = sectionText;
  const openEditor = (noteId) =>
    navigation.navigate('ReflectionEditor', {
      sectionId,
      questionId: question.id,
      noteId,
    });

  return (
    <Card testID={`reader.question.${question.id}`} style={styles.card}>
      <ContentText
        selectable
        record={sectionText}
        field="reflectionQuestions"
        variant="readingSmall">
        {question.text}
      </ContentText>
      {notes.map((note) => (
        <Touchable
          key={note.id}
          testID="reader.note"
          onPress={() => openEditor(note.id)}
          style={[styles.note, {backgroundColor: colors.background}]}>
          <UserText numberOfLines={6}>{getPreviewText(note.text)}</UserText>
          <NoteDate note={note} />
        </Touchable>
      ))}
      <LinkButton
        icon="edit"
        label={getText(
          notes.some(({isSaved}) => isSaved)
            ? 'reader.writeAnother'
            : 'reader.writeReflection',
        )}
        testID={`reader.write.${question.id}`}
        // An unsaved note is resumed, not left behind.
        onPress={() => openEditor(notes.find(({isSaved}) => !isSaved)?.id)}
      />
    </Card>
  );
}

export default function ReflectionsBlock({sectionId}) {
  const {lang, getText} = usePresentation();
  const {reflections, drafts, status, retry} = useNotes({
    sectionId,
    isLive: useIsFocused(),
  });
  // Deferred, so that years of notes do not delay the first paint of the section.
  const notes = useDeferredValue(
    useMemo(() => combineNotes(reflections, drafts), [reflections, drafts]),
  );
  const sectionText = getSectionText(sectionId, lang);

  return (
    <StudyBlock title={getText('reader.reflection')}>
      {status === 'failed' && <RecordsStatus status={status} onRetry={retry} />}
      {sectionText.reflectionQuestions.map((question) => (
        <QuestionCard
          key={question.id}
          sectionText={sectionText}
          question={question}
          notes={notes.filter(({questionId}) => questionId === question.id)}
        />
      ))}
    </StudyBlock>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: 6},
  note: {gap: 4, marginTop: 12, padding: 12, borderRadius: RADII.control},
});
