import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Box from 'lucide-react-native/icons/box';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Car from 'lucide-react-native/icons/car';
import Folder from 'lucide-react-native/icons/folder';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Signature from 'lucide-react-native/icons/signature';
import Umbrella from 'lucide-react-native/icons/umbrella';
import { isDefaultCategory, type Category, type DefaultCategory } from '@/model/category';
import type { Glyph } from '@/ui';

const ICONS: Record<DefaultCategory, Glyph> = {
  Identity: IdCard,
  Vehicle: Car,
  Insurance: Umbrella,
  Warranty: BadgeCheck,
  Contracts: Signature,
  Finance: Landmark,
  Work: Briefcase,
  Other: Box,
};

export function categoryIcon({ name }: Category): Glyph {
  return isDefaultCategory(name) ? ICONS[name] : Folder;
}
