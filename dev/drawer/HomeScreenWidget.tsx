import { router } from "expo-router";
import { Children, useEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, Text, useColorScheme, View } from "react-native";
import { FlexWidget, TextWidget, type WidgetTaskHandlerProps } from "react-native-android-widget";
import { useStore } from "zustand";

import { SectionTitle, Touchable } from "@/components/ui";
import { handleWidgetTask } from "@/widget";

import { getServices } from "../services";
import { homeScreen } from "../stand-ins/widget";

interface WidgetProps {
  style?: object;
  text?: string;
  maxLines?: number;
  clickAction?: string;
  children?: WidgetElement[];
}
type WidgetElement = ReactElement<WidgetProps>;

function runWidgetTask(
  widgetAction: WidgetTaskHandlerProps["widgetAction"],
  clickAction?: string,
): void {
  handleWidgetTask(getServices(), {
    widgetAction,
    clickAction,
    renderWidget: (widget) => homeScreen.setState({ widget }),
  });
}

function handleClick(clickAction: string): void {
  if (clickAction === "OPEN_URI") router.navigate("/settings/widget");
  else runWidgetTask("WIDGET_CLICK", clickAction);
}

/** Draws widget primitives with ordinary views, as the library does with RemoteViews. */
function drawElement({ type, props }: WidgetElement): ReactNode {
  const { clickAction } = props;
  const style = Object.fromEntries(
    Object.entries(props.style ?? {}).map(([name, value]) => [
      name,
      value === "match_parent" ? "100%" : value,
    ]),
  );
  if (type === TextWidget) {
    return (
      <Text numberOfLines={props.maxLines} style={style}>
        {props.text}
      </Text>
    );
  }
  if (type !== FlexWidget)
    return drawElement((type as (props: WidgetProps) => WidgetElement)(props));

  const children = Children.map(props.children ?? [], drawElement);
  if (!clickAction) return <View style={style}>{children}</View>;
  return (
    <Touchable testID="widget" onPress={() => handleClick(clickAction)} style={style}>
      {children}
    </Touchable>
  );
}

export function HomeScreenWidget(): ReactElement {
  const { widget } = useStore(homeScreen);
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  useEffect(() => runWidgetTask("WIDGET_UPDATE"), []);
  const element = widget && "light" in widget ? widget[scheme] : widget;
  return (
    <>
      <SectionTitle>Home screen widget</SectionTitle>
      <View style={styles.cell}>{element && drawElement(element)}</View>
    </>
  );
}

const styles = StyleSheet.create({
  cell: { width: 170, height: 150 },
});
