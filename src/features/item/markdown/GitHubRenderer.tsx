import type { ComponentType, ReactNode } from 'react';
import type { TextStyle, ViewStyle } from 'react-native';
import type { RendererInterface } from 'react-native-marked';
import { Code, Group, Heading, Quote, Rule } from './blocks';
import { TASK_HTML } from './GitHubTokenizer';
import { COMMENT } from './htmlTags';
import { Link, Run, Span, Words, type SpanKind } from './inlines';
import { ListItem, ListMarker, TaskBox } from './lists';
import { Picture } from './Picture';
import { Table } from './Table';

type Content = string | ReactNode[];

const drawn = (content: Content) =>
  typeof content === 'string' ? <Words text={content} /> : content;

/**
 * Draws with the app's own parts. The library's styles go unused: they set font weights,
 * which cost Android the bundled font.
 */
export class GitHubRenderer implements RendererInterface {
  private readonly Html: ComponentType<{ html: string }>;
  private count = 0;

  /** HTML holds Markdown again, so its part is passed in to spare an import cycle. */
  constructor(Html: ComponentType<{ html: string }>) {
    this.Html = Html;
  }

  paragraph = (children: ReactNode[]) => (
    <Group key={this.key()}>{children}</Group>
  );

  blockquote = (children: ReactNode[]) => (
    <Quote key={this.key()}>{children}</Quote>
  );

  heading = (content: Content, _style?: TextStyle, depth = 1) => (
    <Heading key={this.key()} depth={depth}>
      {drawn(content)}
    </Heading>
  );

  code = (text: string) => <Code key={this.key()} text={text} />;

  hr = () => <Rule key={this.key()} />;

  listItem = (children: ReactNode[]) => <ListItem parts={children} />;

  list = (
    ordered: boolean,
    items: ReactNode[],
    _list?: ViewStyle,
    _text?: TextStyle,
    start = 1,
  ) => (
    <Group key={this.key()}>
      {items.map((item, index) => (
        <ListMarker key={index} value={ordered ? `${start + index}.` : '•'}>
          {item}
        </ListMarker>
      ))}
    </Group>
  );

  table = (header: ReactNode[][], rows: ReactNode[][][]) => (
    <Table key={this.key()} header={header} rows={rows} />
  );

  html = (html: Content) => {
    if (typeof html !== 'string' || COMMENT.test(html)) {
      return null;
    }
    return html === TASK_HTML.done || html === TASK_HTML.open ? (
      <TaskBox key={this.key()} done={html === TASK_HTML.done} />
    ) : (
      <this.Html key={this.key()} html={html} />
    );
  };

  text = (content: Content) =>
    typeof content === 'string' ? (
      <Words key={this.key()} text={content} />
    ) : (
      <Run key={this.key()}>{content}</Run>
    );

  link = (content: Content, href: string) => (
    <Link key={this.key()} url={href}>
      {drawn(content)}
    </Link>
  );

  image = (url: string, alt?: string) => (
    <Picture key={this.key()} url={url} alt={alt} />
  );

  linkImage = (href: string, url: string, alt?: string) => (
    <Picture key={this.key()} url={url} alt={alt} href={href} />
  );

  strong = (content: Content) => this.span('strong', drawn(content));

  em = (content: Content) => this.span('em', drawn(content));

  del = (content: Content) => this.span('del', drawn(content));

  codespan = (text: string) => this.span('code', text);

  escape = (text: string) => text;

  br = () => '\n';

  private span(kind: SpanKind, children: ReactNode) {
    return (
      <Span key={this.key()} kind={kind}>
        {children}
      </Span>
    );
  }

  private key() {
    return this.count++;
  }
}
