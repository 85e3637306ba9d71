import { Circle, G, Path, Rect } from 'react-native-svg';

/** Every drawing fits a box of 80 by 80. */
export interface DrawingProps {
  screenFill: string;
}

const METAL = '#C5C9D0';
const METAL_SHADE = '#9A9FA8';
const bezel = { fill: '#1D1F23', stroke: '#8C919A', strokeWidth: 1 };
const hill = { fill: '#FFFFFF', fillOpacity: 0.18 };

export function Laptop({ screenFill }: DrawingProps) {
  return (
    <G>
      <Rect x={9.5} y={17.5} width={61} height={42} rx={3.5} {...bezel} />
      <Rect x={12} y={20} width={56} height={35} rx={1.5} fill={screenFill} />
      <Path d="M12 46c12-12 22-9 32-2s17 3 24-3v14H12z" {...hill} />
      <Path d="M12 52c14 1 22-3 31-11s17-10 25-6v20H12z" {...hill} />
      <Path d="M1 58h78v1.5a4 4 0 0 1-4 4H5a4 4 0 0 1-4-4z" fill={METAL} />
      <Path d="M32 58h16a2 2 0 0 1-2 2H34a2 2 0 0 1-2-2z" fill={METAL_SHADE} />
    </G>
  );
}

export function Desktop({ screenFill }: DrawingProps) {
  return (
    <G>
      <Path d="M33 56h14l2 12H31z" fill={METAL_SHADE} />
      <Rect x={25} y={66.5} width={30} height={3.5} rx={1.75} fill={METAL} />
      <Rect x={4.5} y={11.5} width={71} height={46} rx={3.5} {...bezel} />
      <Rect x={7} y={14} width={66} height={40} rx={1.5} fill={screenFill} />
      <Path d="M7 44c14-14 26-10 38-2s20 3 28-4v16H7z" {...hill} />
      <Path d="M7 51c16 1 26-4 36-13s21-11 30-7v23H7z" {...hill} />
    </G>
  );
}

export function Nas({ screenFill }: DrawingProps) {
  return (
    <G>
      <Rect x={20} y={66} width={9} height={5} rx={2} fill={METAL_SHADE} />
      <Rect x={51} y={66} width={9} height={5} rx={2} fill={METAL_SHADE} />
      <Rect x={13.5} y={10.5} width={53} height={57} rx={6} {...bezel} />
      {[19, 37].map((x) => (
        <G key={x}>
          <Rect x={x} y={16} width={15} height={46} rx={2.5} fill="#41454D" />
          <Rect x={x + 4} y={54} width={7} height={2.5} rx={1.25} fill={METAL_SHADE} />
        </G>
      ))}
      {[20, 27, 34].map((y) => (
        <Circle key={y} cx={59} cy={y} r={2} fill={screenFill} />
      ))}
      <Circle cx={59} cy={57} r={2.8} fill="none" stroke={METAL_SHADE} strokeWidth={1.2} />
    </G>
  );
}

export function Phone({ screenFill }: DrawingProps) {
  return (
    <G>
      <Rect x={23.5} y={7.5} width={33} height={65} rx={7} {...bezel} />
      <Rect x={26} y={10} width={28} height={60} rx={5} fill={screenFill} />
      <Path d="M26 46c9-9 16 6 28 1v18a5 5 0 0 1-5 5H31a5 5 0 0 1-5-5z" {...hill} />
      <Path d="M26 59c12-1 14-20 28-21v27a5 5 0 0 1-5 5H31a5 5 0 0 1-5-5z" {...hill} />
      <Rect x={36} y={12.5} width={8} height={2.6} rx={1.3} fill={bezel.fill} />
    </G>
  );
}

export function Tablet({ screenFill }: DrawingProps) {
  return (
    <G>
      <Rect x={5.5} y={15.5} width={69} height={49} rx={6} {...bezel} />
      <Rect x={9} y={19} width={62} height={42} rx={3} fill={screenFill} />
      <Path d="M9 49c13-13 24-9 35-2s19 3 27-4v15a3 3 0 0 1-3 3H12a3 3 0 0 1-3-3z" {...hill} />
      <Path d="M9 56c15 1 24-4 34-13s19-11 28-7v22a3 3 0 0 1-3 3H12a3 3 0 0 1-3-3z" {...hill} />
    </G>
  );
}
