import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { useText } from '../hooks/useText';
import { widthOfText } from '../styles/textWidth';
import { fontSize, space, TOUCH } from '../styles/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { useStyles } from './Screen.styles';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Title and subtitle together take no more of the screen than this. */
const MAX_LINES = { normal: 3, cramped: 2 };

function Titles({ title, subtitle, size, lines }) {
  const look = { color: 'onBrand', align: 'center', numberOfLines: lines };
  return (
    <View style={useStyles().titles}>
      <Text heading aria-level={1} size={size} {...look}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text size="caption" {...look}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

/** Titles too long for the header are cut short, and open whole when tapped. */
function LongTitles({ title, subtitle, size }) {
  const styles = useStyles();
  const { t } = useText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-haspopup="dialog"
        style={styles.longTitles}
        onPress={() => setOpen(true)}
        testID="long-title"
      >
        <Titles {...{ title, subtitle, size }} lines={subtitle ? 1 : 2} />
        <Icon name="chevron-down" color="onBrand" />
      </Touchable>
      {open && (
        <Sheet title={t('app.fullTitle')} onClose={() => setOpen(false)}>
          <Text bold selectable size={size}>
            {title}
          </Text>
          {Boolean(subtitle) && <Text color="secondary">{subtitle}</Text>}
        </Sheet>
      )}
    </>
  );
}

export function Header({ title, subtitle, back, actions }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useText();
  const { width, scale, cramped } = useLayout();
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'));

  // An empty side is as wide as a button, which centres the title, unless large text needs the room.
  const side = { minWidth: cramped ? space.sm : TOUCH };
  const widthOf = (buttons) => Math.max(side.minWidth, buttons * TOUCH) + space.xs;
  const room = (width - widthOf(Number(back)) - widthOf(actions.length)) / scale;
  const linesOf = (text, size) => Math.ceil(widthOfText(text || '', fontSize[size]) / room);
  const size = cramped ? 'body' : 'heading';
  const long =
    linesOf(title, size) + linesOf(subtitle, 'caption') > MAX_LINES[cramped ? 'cramped' : 'normal'];
  const Shown = long ? LongTitles : Titles;

  return (
    <View role="banner" style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={side}>
        {back && (
          <IconButton
            icon="arrow-left"
            label={t('app.back')}
            color="onBrand"
            onPress={goBack}
            testID="back"
          />
        )}
      </View>
      <Shown {...{ title, subtitle, size }} />
      <View style={[styles.actions, !long && side]}>
        {actions.map((action) => (
          <IconButton key={action.icon} color="onBrand" {...action} />
        ))}
      </View>
    </View>
  );
}
