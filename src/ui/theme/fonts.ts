import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';

/** Bundled assets, keyed by the family names that `TYPOGRAPHY` uses. */
export const FONTS = { Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold, JetBrainsMono_500Medium };
