import { useMutation } from '@tanstack/react-query';
import { useContext } from 'react';
import { Image, View } from 'react-native';
import { URL } from 'whatwg-url-minimum';
import { useTranslation } from '../../../i18n';
import { radius, space, stylesHook } from '../../../shared/theme';
import { Icon, Spinner, Text, Touchable } from '../../../shared/ui';
import { useFollowLink } from '../hooks/useFollowLink';
import { HolderContext, Link, Run } from './inlines';
import { isWebUrl } from './references';

interface Props {
  url: string;
  alt?: string;
  /** Where the image links to. */
  href?: string;
}

const sizeOf = (url: string) =>
  new Promise<{ width: number; height: number }>((resolve, reject) =>
    Image.getSize(url, (width, height) => resolve({ width, height }), reject),
  );

/** Loading an image tells its host who reads what, so nothing is fetched until a tap. */
export function Picture({ url, alt, href = url }: Props) {
  const { t } = useTranslation();
  const holder = useContext(HolderContext);
  const name = alt || t('item.markdown.image');
  if (holder === 'link') {
    return name;
  }
  const link = <Link url={href}>{name}</Link>;
  if (holder === 'text') {
    return link;
  }
  // An image that links elsewhere is a badge or a button, and its target is what matters.
  return href === url && isWebUrl(url) ? (
    <Loadable url={url} name={name} />
  ) : (
    <Run>{link}</Run>
  );
}

function Loadable({ url, name }: { url: string; name: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const follow = useFollowLink();
  const {
    data: size,
    isError,
    isPending,
    mutate: load,
  } = useMutation({ mutationFn: sizeOf, networkMode: 'always', gcTime: 0 });

  if (size) {
    return (
      <Touchable
        role="link"
        aria-label={name}
        feedback="shrink"
        onPress={() => follow(url)}
      >
        <Image
          source={{ uri: url }}
          style={[
            styles.image,
            { maxWidth: size.width, aspectRatio: size.width / size.height },
          ]}
        />
      </Touchable>
    );
  }
  return (
    <Touchable
      onPress={() => (isError ? follow(url) : load(url))}
      style={styles.placeholder}
    >
      {isPending ? (
        <Spinner />
      ) : (
        <Icon name={isError ? 'open-in-new' : 'image'} />
      )}
      <View style={styles.words}>
        <Text variant="tab" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="quiet">
          {isError
            ? t('item.markdown.imageFailed')
            : t('item.markdown.loadImage', {
                host: URL.parse(url)?.host ?? url,
              })}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  image: { width: '100%', borderRadius: radius.sm },
  placeholder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.inset,
  },
  words: { flex: 1 },
}));
