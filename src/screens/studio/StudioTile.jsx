import { useNavigation } from '@react-navigation/native';
import { Tile } from '../../components/TileGrid';

export const StudioTile = ({ routeName, ...props }) => {
  const navigation = useNavigation();
  return <Tile {...props} onPress={() => navigation.navigate(routeName)} />;
};
