import type { CHART_COLORS } from '@/constants/faceMaps';

/** `headband` is the theme's outline colour. */
type ChartColorName = keyof typeof CHART_COLORS | 'headband';

interface ChartLayer {
  name: string;
  fill?: ChartColorName;
  stroke?: ChartColorName;
  strokeWidth?: number;
  /** SVG path data in chart pixels. */
  path: string;
}

/** Back to front. Shapes of one style share a path, because each path is a native view. */
export const FACE_CHART_LAYERS: readonly ChartLayer[] = [
  {
    name: 'hair',
    fill: 'hair',
    stroke: 'ink',
    strokeWidth: 5,
    path: 'M300 36C416 36 500 112 500 232C500 276 488 316 468 350L132 350C112 316 100 276 100 232C100 112 184 36 300 36Z',
  },
  {
    name: 'headband',
    fill: 'headband',
    stroke: 'ink',
    strokeWidth: 5,
    path: 'M300 92C400 92 478 150 484 262C484 286 478 312 468 334L132 334C122 312 116 286 116 262C122 150 200 92 300 92Z',
  },
  {
    name: 'neckAndEars',
    fill: 'skin',
    stroke: 'ink',
    strokeWidth: 5,
    path:
      'M44 800C76 734 178 732 198 690C212 660 210 610 206 560L394 560C390 610 388 660 402 690C422 732 524 734 556 800' +
      'M462 332C478 308 502 318 500 354C498 388 484 420 470 436C462 444 452 440 452 428Z' +
      'M138 332C122 308 98 318 100 354C102 388 116 420 130 436C138 444 148 440 148 428Z',
  },
  {
    name: 'face',
    fill: 'skin',
    stroke: 'ink',
    strokeWidth: 5,
    path: 'M300 634C330 634 352 624 378 600C412 568 442 530 453 474C461 434 468 388 468 336C468 296 466 256 453 218C434 166 372 142 300 142C228 142 166 166 147 218C134 256 132 296 132 336C132 388 139 434 147 474C158 530 188 568 222 600C248 624 270 634 300 634Z',
  },
  {
    name: 'contours',
    stroke: 'contour',
    strokeWidth: 3,
    path:
      'M326 764C352 748 396 754 440 764' +
      'M274 764C248 748 204 754 160 764' +
      'M322 58C356 60 390 72 418 92' +
      'M278 58C244 60 210 72 182 92' +
      'M472 352C480 336 488 344 486 362C484 378 478 390 472 398' +
      'M128 352C120 336 112 344 114 362C116 378 122 390 128 398' +
      'M342 322C360 306 398 304 418 320' +
      'M258 322C240 306 202 304 182 320' +
      'M319 346C317 376 320 400 327 420' +
      'M281 346C283 376 280 400 273 420' +
      'M446 420C436 446 424 462 410 472' +
      'M154 420C164 446 176 462 190 472' +
      'M284 580C294 576 306 576 316 580',
  },
  {
    name: 'brows',
    fill: 'ink',
    path:
      'M330 290C330 282 336 279 344 277C364 272 386 266 402 268C416 270 430 282 438 296C426 286 414 280 401 280C382 280 358 287 336 293C332 294 330 293 330 290Z' +
      'M270 290C270 282 264 279 256 277C236 272 214 266 198 268C184 270 170 282 162 296C174 286 186 280 199 280C218 280 242 287 264 293C268 294 270 293 270 290Z',
  },
  {
    name: 'eyelids',
    stroke: 'ink',
    strokeWidth: 6,
    path: 'M338 338C354 358 398 362 424 334' + 'M262 338C246 358 202 362 176 334',
  },
  {
    name: 'lashes',
    stroke: 'ink',
    strokeWidth: 3,
    path:
      'M368 354L366 366M384 354L385 367M399 350L403 362M412 344L420 354' +
      'M232 354L234 366M216 354L215 367M201 350L197 362M188 344L180 354',
  },
  {
    name: 'lips',
    fill: 'lips',
    stroke: 'ink',
    strokeWidth: 4,
    path: 'M240 520C260 512 274 497 287 497C293 497 296 502 300 502C304 502 307 497 313 497C326 497 340 512 360 520C344 542 326 554 300 554C274 554 256 542 240 520Z',
  },
  {
    name: 'noseAndMouth',
    stroke: 'ink',
    strokeWidth: 4,
    path:
      'M331 426C342 436 342 452 330 456' +
      'M269 426C258 436 258 452 270 456' +
      'M300 463C310 463 314 453 324 454' +
      'M300 463C290 463 286 453 276 454' +
      'M240 520C262 523 276 517 286 519C292 520 295 523 300 523C305 523 308 520 314 519C324 517 338 523 360 520',
  },
];
