import { DocumentScreen } from './DocumentScreen';
import { HandbookScreen } from './HandbookScreen';

export const handbookScreens = {
  Handbook: { screen: HandbookScreen, linking: 'handbook' },
  Document: { screen: DocumentScreen, linking: 'handbook/:id' },
};
