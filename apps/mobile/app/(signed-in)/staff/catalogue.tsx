export { CatalogueScreen as default } from '@/components/catalogue-editor/CatalogueScreen';
