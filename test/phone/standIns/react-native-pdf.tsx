import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Component } from 'react';
import { Platform } from 'react-native';
import type { PdfProps } from 'react-native-pdf';

/** What every PDF is taken to hold, and the views that are on screen. */
export const pdfs = { sheets: 1, password: undefined as string | undefined, views: new Set<Pdf>() };

export default class Pdf extends Component<PdfProps> {
  path = fileURLToPath((this.props.source as { uri: string }).uri);
  page = 0;
  loads = 0;

  componentDidMount() {
    pdfs.views.add(this);
    this.load();
  }

  componentDidUpdate({ page, password }: PdfProps) {
    // iOS loads only for a new path, and Android for any change.
    const changed = page !== this.props.page || password !== this.props.password;
    if (changed && Platform.OS === 'android') this.load();
  }

  componentWillUnmount() {
    pdfs.views.delete(this);
  }

  /** Stands for the owner's scrolling too. */
  setPage(page: number) {
    this.page = page;
    this.props.onPageChanged?.(page, pdfs.sheets);
  }

  private load() {
    const { onError, onLoadComplete, password, page = 1 } = this.props;
    this.loads += 1;
    if (!readFileSync(this.path).includes('%PDF-')) {
      onError?.(new Error(`Load pdf failed. path=${this.path}`));
    } else if (pdfs.password && password !== pdfs.password) {
      onError?.(new Error('Password required or incorrect password.'));
    } else {
      onLoadComplete?.(pdfs.sheets, this.path, { width: 595, height: 842 });
      this.setPage(page);
    }
  }

  render() {
    return null;
  }
}
