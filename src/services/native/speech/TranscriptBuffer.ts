import type { ExpoSpeechRecognitionResultEvent } from 'expo-speech-recognition';

/** Concatenates the segments of a continuous session. Each segment is a list of alternatives. */
export class TranscriptBuffer {
  private readonly finalSegments: string[][] = [];
  private interimSegment: string[] | null = null;

  get isEmpty(): boolean {
    return this.finalSegments.length === 0 && this.interimSegment === null;
  }

  /** Returns whether the result was added. An empty or repeated result is not. */
  addResult({ isFinal, results }: ExpoSpeechRecognitionResultEvent): boolean {
    const segment = results.map(({ transcript }) => transcript.trim()).filter(Boolean);
    // From iOS 18, the library can mark two results of one utterance as final.
    const isRepeat = this.interimSegment === null && segment[0] === this.finalSegments.at(-1)?.[0];
    if (segment.length === 0 || (isFinal && isRepeat)) return false;

    if (isFinal) this.finalSegments.push(segment);
    this.interimSegment = isFinal ? null : segment;
    return true;
  }

  /** Joins the segments rank by rank. A segment with too few alternatives supplies its best. */
  getAlternatives(): string[] {
    const segments = [...this.finalSegments, ...(this.interimSegment ? [this.interimSegment] : [])];
    const alternativeCount = Math.max(0, ...segments.map((segment) => segment.length));
    return Array.from({ length: alternativeCount }, (_, rank) =>
      segments.map((segment) => segment[rank] ?? segment[0]).join(' '),
    );
  }
}
