import type { DocumentContent } from './documentContent';
import { LIBRARY_NOTICES, type LibraryNotice } from './libraryNotices';

function formatNotice({ packageNames, copyright }: LibraryNotice): string {
  return `${packageNames.join(', ')}\nCopyright © ${copyright}`;
}

export const LICENSES: DocumentContent = {
  title: 'Licences',
  intro: 'Daylit is built on work that other people have shared. Thank you to all of them.',
  sections: [
    {
      heading: 'Illustrations',
      paragraphs: [
        'The illustrated people are from Open Peeps by Pablo Stanley (openpeeps.com), dedicated to the public domain under CC0 1.0. They were put together with DiceBear.',
      ],
    },
    {
      heading: 'Icons',
      paragraphs: [
        'Font Awesome Free 6 by Fonticons, Inc. (fontawesome.com/license/free). The font is licensed under the SIL Open Font License 1.1 and the icons under CC BY 4.0.',
      ],
    },
    {
      heading: 'Cities',
      paragraphs: [
        'City names and positions come from GeoNames (geonames.org), licensed under CC BY 4.0 (creativecommons.org/licenses/by/4.0). We use a selection of the data, reformatted for search.',
      ],
    },
    {
      heading: 'Libraries under the MIT License',
      paragraphs: [
        ...LIBRARY_NOTICES.MIT.map(formatNotice),
        'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
        'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
        'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
      ],
    },
    {
      heading: 'Libraries under the Apache License 2.0',
      paragraphs: [
        ...LIBRARY_NOTICES['Apache-2.0'].map(formatNotice),
        'Licensed under the Apache License, Version 2.0. You may obtain a copy of the License at apache.org/licenses/LICENSE-2.0. Unless required by applicable law or agreed to in writing, software distributed under the License is distributed on an "AS IS" BASIS, WITHOUT WARRANTIES OR CONDITIONS OF ANY KIND, either express or implied.',
      ],
    },
  ],
};
