import type { Bytes } from '@/model/bytes';
import type { Canvas } from '../sheet';
import { contextOf } from './canvas';
import type { EngineHost } from './host';

interface Surface {
  canvas: Canvas;
  context: OffscreenCanvasRenderingContext2D;
}

type Factories = Record<'CanvasFactory' | 'FilterFactory' | 'BinaryDataFactory', object>;

/** pdf.js's own factories need a document and a network. These use the host. */
export function pdfFactories(host: EngineHost): Factories {
  class CanvasFactory {
    getNoAlphaContext = contextOf;

    create(width: number, height: number): Surface {
      const canvas = host.createCanvas(width, height);
      return { canvas, context: contextOf(canvas) };
    }

    reset({ canvas }: Surface, width: number, height: number): void {
      canvas.width = width;
      canvas.height = height;
    }

    destroy(surface: Surface): void {
      this.reset(surface, 1, 1);
    }
  }

  // Given no SVG filter, pdf.js applies soft masks and transfer functions to the pixels itself.
  const none = (): string => 'none';
  class FilterFactory {
    addFilter = none;
    addAlphaFilter = none;
    addLuminosityFilter = none;
    addKnockoutFilter = none;
    destroy(): void {}
  }

  class BinaryDataFactory {
    fetch({ filename }: { filename: string }): Promise<Bytes> {
      return host.loadAsset(filename);
    }
  }

  return { CanvasFactory, FilterFactory, BinaryDataFactory };
}
