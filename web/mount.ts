import { createElement, type ComponentType } from 'react';
import { createRoot } from 'react-dom/client';
import './page.css';

export function mount(App: ComponentType): void {
  const root = document.getElementById('root');
  if (!root) {
    throw new Error('The page has no #root element');
  }
  createRoot(root).render(createElement(App));
}
