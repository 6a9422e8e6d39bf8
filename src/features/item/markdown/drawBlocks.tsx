import type { TextBlock } from '../../../core/text';
import { CodeBlock } from './CodeBlock';
import { Fold } from './Fold';
import { Rule, type DrawBlocks } from './frames';
import { List } from './List';
import { VideoLink } from './MediaRow';
import { Paragraph } from './Paragraph';
import { Quote } from './Quote';
import { Table } from './Table';

function drawBlock(block: TextBlock, index: number) {
  switch (block.type) {
    case 'paragraph':
      return <Paragraph key={index} {...block} />;
    case 'code':
      return <CodeBlock key={index} {...block} />;
    case 'quote':
      return <Quote key={index} {...block} draw={drawBlocks} />;
    case 'list':
      return <List key={index} {...block} draw={drawBlocks} />;
    case 'table':
      return <Table key={index} {...block} draw={drawBlocks} />;
    case 'fold':
      return <Fold key={index} {...block} draw={drawBlocks} />;
    case 'video':
      return <VideoLink key={index} href={block.href} />;
    case 'rule':
      return <Rule key={index} />;
  }
}

export const drawBlocks: DrawBlocks = blocks => blocks.map(drawBlock);
