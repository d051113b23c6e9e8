import type { components, paths } from './generated';

type Operation<Path extends keyof paths> = NonNullable<paths[Path]['get'] | paths[Path]['post']>;

type PathWith<Method extends 'get' | 'post'> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

export type ApiPath = keyof paths;
export type GetPath = PathWith<'get'>;
export type PostPath = PathWith<'post'>;

export type ApiQuery<Path extends GetPath> = Operation<Path>['parameters']['query'];

export type ApiBody<Path extends PostPath> =
  Operation<Path> extends { requestBody: { content: { 'application/json': infer Body } } }
    ? Body
    : FormData;

export type ApiResponse<Path extends ApiPath> =
  Operation<Path>['responses'][200]['content']['application/json'];

export type ErrorCode = components['schemas']['ErrorCode'];
export type Quote = components['schemas']['Quote'];
export type RiskFlagCode = Quote['riskFlags'][number];
export type Exchange = ApiResponse<'/exchanges'>['items'][number];
export type Mover = ApiResponse<'/movers'>['items'][number];
export type MoverKind = ApiQuery<'/movers'>['kind'];
export type ScreenerSort = NonNullable<ApiBody<'/screener'>['sort']>;
