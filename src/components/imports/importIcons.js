import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Server from 'lucide-react-native/icons/server';
import { isCatalogue } from '../../../contract/wording/importProducts';

export const WAY_ICONS = {
  server: PackageOpen,
  catalogue: BookOpen,
  nfo: FileText,
};

export const iconOfProduct = ({ product }) =>
  isCatalogue(product) ? BookOpen : Server;
