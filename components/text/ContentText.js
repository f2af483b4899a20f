import {getFieldLanguage} from '../../data/content/fillFromEnglish';
import {usePresentation} from '../presentation';
import Text from './Text';

/**
 * Text from `field` of a content `record`: the field's value, or `children` taken
 * from it. An untranslated field is set as English and followed by a small tag.
 */
export default function ContentText({
  record,
  field,
  children = record[field],
  ...props
}) {
  const {translate} = usePresentation();
  return (
    <Text lang={getFieldLanguage(record, field)} {...props}>
      {children}
      {record.fallbackFields.includes(field) && (
        <Text variant="tag" color="accent" style={{lineHeight: undefined}}>
          {` (${translate('common.shownInEnglish')})`}
        </Text>
      )}
    </Text>
  );
}
