import { StyleSheet } from 'react-native';

const AVERAGE_GLYPH_WIDTH_EM = 0.52;
const SKIPPED_TYPES = ['Modal', 'RNSScreenStackHeaderConfig'];

const ENUM_SETTERS = {
  alignItems: ['setAlignItems', 'ALIGN'],
  alignSelf: ['setAlignSelf', 'ALIGN'],
  flexDirection: ['setFlexDirection', 'FLEX_DIRECTION'],
  flexWrap: ['setFlexWrap', 'WRAP'],
  justifyContent: ['setJustifyContent', 'JUSTIFY'],
  overflow: ['setOverflow', 'OVERFLOW'],
  position: ['setPositionType', 'POSITION_TYPE'],
};

const SIZE_PATTERN =
  /^(flex(Grow|Shrink|Basis)?|(min|max)?(width|height)|aspectRatio)$/i;
const SPACING_PATTERN = /^(margin|padding|border(?=.*Width$))(.*?)(Width)?$/;
const OFFSET_PATTERN = /^(top|right|bottom|left)$/;
const GAP_PATTERN = /^(row|column|)gap$/i;

const getSetterName = name => `set${name[0].toUpperCase()}${name.slice(1)}`;

const applyProperty = (Yoga, node, name, value) => {
  const getConstant = (prefix, text) =>
    Yoga[`${prefix}_${(text || 'all').toUpperCase().replace('-', '_')}`];

  if (name in ENUM_SETTERS) {
    const [setterName, prefix] = ENUM_SETTERS[name];
    node[setterName](getConstant(prefix, value));
  } else if (SIZE_PATTERN.test(name)) {
    node[getSetterName(name)](value);
  } else if (SPACING_PATTERN.test(name)) {
    const [, kind, edge] = name.match(SPACING_PATTERN);
    node[getSetterName(kind)](getConstant('EDGE', edge), value);
  } else if (OFFSET_PATTERN.test(name)) {
    node.setPosition(getConstant('EDGE', name), value);
  } else if (GAP_PATTERN.test(name)) {
    node.setGap(getConstant('GUTTER', name.match(GAP_PATTERN)[1]), value);
  }
};

export const getTextContent = element =>
  typeof element === 'string'
    ? element
    : (element.children ?? []).map(getTextContent).join('');

const createTextMeasurer = (
  text,
  { fontSize = 14, lineHeight = fontSize * 1.3 },
) => {
  const fullWidth = text.length * fontSize * AVERAGE_GLYPH_WIDTH_EM;
  return maxWidth => {
    const width = Math.min(fullWidth, maxWidth || Infinity);
    return {
      width,
      height: lineHeight * (Math.ceil(fullWidth / width - 0.01) || 1),
    };
  };
};

const buildTree = (Yoga, config, element, extraStyle) => {
  const { type, props } = element;
  const node = Yoga.Node.create(config);
  // Jest's ScrollView mock applies neither its base style nor its content style.
  const isScrollView = type === 'RCTScrollView';
  const direction = { flexDirection: props.horizontal ? 'row' : 'column' };
  const style = StyleSheet.flatten([
    isScrollView && {
      flexGrow: 1,
      flexShrink: 1,
      overflow: 'scroll',
      ...direction,
    },
    props.style,
    extraStyle,
  ]);
  Object.entries(style).forEach(([name, value]) =>
    applyProperty(Yoga, node, name, value),
  );

  if (type.startsWith('Text')) {
    node.setMeasureFunc(createTextMeasurer(getTextContent(element), style));
  }
  const isLeaf = /^(Text|RNSVG)/.test(type);
  const children = (isLeaf ? [] : (element.children ?? []))
    .filter(child => !SKIPPED_TYPES.includes(child.type))
    .map(child =>
      buildTree(
        Yoga,
        config,
        child,
        isScrollView && [direction, props.contentContainerStyle],
      ),
    );
  children.forEach((child, index) => node.insertChild(child.node, index));
  return { element, node, children };
};

const listSizes = ({ element, node, children }) => [
  { element, width: node.getComputedWidth(), height: node.getComputedHeight() },
  ...children.flatMap(listSizes),
];

/**
 * Lays out a rendered tree in Yoga, with estimated text sizes.
 * @param {'ALL' | 'NONE'} errata React Native uses ALL; NONE follows CSS.
 */
export const computeNativeLayout = async (rootElement, windowSize, errata) => {
  const { default: Yoga } = await global.importYoga();
  const config = Yoga.Config.create();
  config.setErrata(Yoga[`ERRATA_${errata}`]);
  const tree = buildTree(Yoga, config, rootElement, windowSize);
  tree.node.calculateLayout(windowSize.width, windowSize.height);
  return listSizes(tree);
};
