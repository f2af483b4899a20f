import {useState} from 'react';
import {ScrollView, StyleSheet, TextInput, View} from 'react-native';

import {useReflectionEditing} from './useReflectionEditing';
import IconButton from '../../components/buttons/IconButton';
import PillButton from '../../components/buttons/PillButton';
import Icon from '../../components/Icon';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import Popup from '../../components/popups/Popup';
import {usePresentation} from '../../components/presentation';
import ContentText from '../../components/text/ContentText';
import Text from '../../components/text/Text';
import {useAnnouncement} from '../../components/useAnnouncement';
import {
  getQuestionText,
  getSectionText,
} from '../../data/content/sectionAccessors';
import {formatNumber} from '../../logic/localization/formatNumber';
import {
  canSaveReflection,
  countCodePoints,
  MAX_REFLECTION_LENGTH,
} from '../../logic/reflections/reflectionText';
import {
  COMPACT_FONT_SCALE,
  PAGE_CONTENT_STYLE,
  RADII,
} from '../../styles/layout';
import {getUserTextStyle} from '../../styles/typography';

function StatusLine({characterCount, hasDraft}) {
  const {lang, translate} = usePresentation();
  const excessCount = characterCount - MAX_REFLECTION_LENGTH;
  const isOverLimit = excessCount > 0;
  const color = isOverLimit ? 'error' : 'textSecondary';
  const statusText = isOverLimit
    ? translate('reflection.overLimit', {count: excessCount})
    : translate(hasDraft ? 'reflection.draftKept' : 'reflection.private');
  useAnnouncement(isOverLimit ? statusText : null);
  return (
    <View style={styles.statusLine}>
      <Icon
        name={isOverLimit ? 'error-outline' : 'lock'}
        size={16}
        color={color}
      />
      <Text
        variant="caption"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.statusText}>
        {statusText}
      </Text>
      <Text
        variant="caption"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        testID="reflection.counter">
        {`${formatNumber(characterCount, lang)} / ${formatNumber(MAX_REFLECTION_LENGTH, lang)}`}
      </Text>
    </View>
  );
}

export default function ReflectionForm({identity, reflection, draft}) {
  const {colors, isDark, lang, textScale, translate} = usePresentation();
  const editing = useReflectionEditing({identity, reflection, draft});
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const characterCount = countCodePoints(editing.text);
  const borderColor =
    characterCount > MAX_REFLECTION_LENGTH ? colors.error : colors.primary;

  function confirmDelete() {
    setIsConfirmingDelete(false);
    editing.deleteReflection();
  }

  const header = (
    <PageHeader title={translate('reflection.title')}>
      <IconButton
        icon="delete-outline"
        color="textSecondary"
        label={translate('reflection.delete')}
        disabled={!reflection && editing.text === ''}
        testID="reflection.delete"
        onPress={() => setIsConfirmingDelete(true)}
      />
      <PillButton
        kind="primary"
        label={translate('reflection.save')}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        disabled={!canSaveReflection(editing.text) || editing.isSaving}
        testID="reflection.save"
        onPress={editing.saveReflection}
        style={styles.saveButton}
      />
    </PageHeader>
  );

  return (
    <Page testID="reflection" header={header}>
      <View style={styles.content}>
        <ScrollView tabIndex={0} style={styles.question}>
          <Text variant="overline" color="textSecondary" style={styles.context}>
            {translate('common.section', identity)}
          </Text>
          <ContentText
            record={getSectionText(identity.sectionId, lang)}
            field="reflectionQuestions"
            role="heading"
            aria-level={2}
            variant="readingHeading">
            {getQuestionText(identity, lang)}
          </ContentText>
        </ScrollView>
        <TextInput
          multiline
          autoFocus={!reflection}
          disableFullscreenUI
          aria-label={translate('reflection.input')}
          placeholder={translate('reflection.placeholder')}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          testID="reflection.input"
          value={editing.text}
          onChangeText={editing.changeText}
          style={[
            styles.input,
            getUserTextStyle(textScale),
            {color: colors.text, backgroundColor: colors.surface, borderColor},
          ]}
        />
        <StatusLine characterCount={characterCount} hasDraft={Boolean(draft)} />
      </View>
      {isConfirmingDelete && (
        <Popup
          isDestructive
          title={translate('reflection.deleteTitle')}
          message={translate('reflection.deleteMessage')}
          confirmLabel={translate('reflection.delete')}
          onConfirm={confirmDelete}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      {editing.isLeaveBlocked && (
        <Popup
          isDestructive
          title={translate('reflection.leaveTitle')}
          message={translate('reflection.leaveMessage')}
          confirmLabel={translate('reflection.leave')}
          onConfirm={editing.confirmLeave}
          onClose={editing.cancelLeave}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  saveButton: {marginLeft: 4, marginRight: 12},
  // The page does not scroll: the input takes the space above the keyboard and scrolls to its caret.
  content: {...PAGE_CONTENT_STYLE, flex: 1, gap: 12, paddingBottom: 12},
  question: {flexGrow: 0, flexShrink: 1, maxHeight: '38%'},
  context: {marginBottom: 4},
  input: {
    flex: 1,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: 12,
    borderWidth: 1,
    borderRadius: RADII.card,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  statusLine: {flexDirection: 'row', alignItems: 'center', gap: 6},
  statusText: {flex: 1},
});
