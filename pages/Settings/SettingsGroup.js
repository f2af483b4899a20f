import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';

import Card from '../../components/Card';
import Divider from '../../components/Divider';
import HeadingText from '../../components/text/HeadingText';

/** A card of settings with a divider between its children. */
export default function SettingsGroup({title, children}) {
  return (
    <>
      {title && <HeadingText style={styles.title}>{title}</HeadingText>}
      <Card style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  title: {marginBottom: 8},
  card: {paddingVertical: 0, marginBottom: 20},
});
