const BUCKET_WIDTH_PX = 16;

function getBucketKey(x: number): number {
  return Math.floor(x / BUCKET_WIDTH_PX);
}

/** A set of points that supports range queries on x. */
export class PointIndex<Point extends { x: number }> {
  private readonly buckets = new Map<number, Set<Point>>();

  constructor(points: Point[]) {
    for (const point of points) {
      const key = getBucketKey(point.x);
      this.buckets.set(key, (this.buckets.get(key) ?? new Set<Point>()).add(point));
    }
  }

  hasPoint(point: Point): boolean {
    return this.buckets.get(getBucketKey(point.x))?.has(point) ?? false;
  }

  removePoints(points: Point[]): void {
    for (const point of points) this.buckets.get(getBucketKey(point.x))?.delete(point);
  }

  /** Returns a superset of the points whose x is within `distance` of `x`. */
  listNearX(x: number, distance: number): Point[] {
    const points: Point[] = [];
    for (let key = getBucketKey(x - distance); key <= getBucketKey(x + distance); key++) {
      for (const point of this.buckets.get(key) ?? []) points.push(point);
    }
    return points;
  }
}
